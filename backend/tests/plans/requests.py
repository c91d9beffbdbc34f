SUBSCRIPTION_ID = "5f0c2a9e-7d41-4b6a-9c35-0e8a1b7f6d24"


def build_purchase_body(plan="share", status="active"):
    return {"receipt": f"dev:{plan}:{status}:{SUBSCRIPTION_ID}"}


async def post_purchase(account, **receipt_fields):
    return await account.client.post("/group/purchases", json=build_purchase_body(**receipt_fields))
