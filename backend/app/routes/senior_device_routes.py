from fastapi import APIRouter

from app.routes.dependencies import CurrentMember, CurrentUnitOfWork
from app.schemas.senior_device import (
    DeviceReportRead,
    DeviceReportWrite,
    SeniorDeviceRead,
    SettingValues,
)
from app.services.care import device_report_service, senior_device_service

router = APIRouter(tags=["care"])


@router.get("/group/senior-device")
async def get_senior_device(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember
) -> SeniorDeviceRead:
    return await senior_device_service.read_device(unit_of_work, member.group)


@router.patch("/group/senior-device/settings")
async def change_remote_settings(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: SettingValues
) -> SeniorDeviceRead:
    """Queue the fields that the body names for the senior's device.

    Those fields leave overriddenValues, and an empty body clears all of it.
    """
    return await senior_device_service.change_settings(unit_of_work, member, body)


@router.put("/group/senior-device/report")
async def put_device_report(
    unit_of_work: CurrentUnitOfWork, member: CurrentMember, body: DeviceReportWrite
) -> DeviceReportRead:
    """Store the state of the senior's device, and return the settings that it has yet to apply."""
    return await device_report_service.record_report(unit_of_work, member, body)
