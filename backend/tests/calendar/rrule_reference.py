"""Expands a series with python-dateutil, as the reference for the server's and the app's tests.

As a script, it reads a JSON list of {event, after, before} and prints each one's starts.
"""

import json
import sys
from datetime import date, datetime, time

from dateutil import rrule

# Indexed as the API's weekdays.
WEEKDAYS = [rrule.SU, rrule.MO, rrule.TU, rrule.WE, rrule.TH, rrule.FR, rrule.SA]


def build_rule_options(event, start):
    # The last existing day up to start.day: the 31st falls on the last day of a shorter month.
    day_options = {"bymonthday": range(min(start.day, 28), start.day + 1), "bysetpos": -1}
    weekdays = [WEEKDAYS[day] for day in event.get("weekdays") or []] or None
    if event.get("weekOfMonth"):
        day_options = {"byweekday": rrule.weekday(start.weekday(), event["weekOfMonth"])}
    return {
        "daily": {"freq": rrule.DAILY},
        "weekly": {"freq": rrule.WEEKLY, "byweekday": weekdays},
        "biweekly": {"freq": rrule.WEEKLY, "interval": 2, "byweekday": weekdays},
        "monthly": {"freq": rrule.MONTHLY, **day_options},
        "yearly": {"freq": rrule.YEARLY, "bymonth": start.month, **day_options},
    }[event["recurrence"]]


def list_starts(event, after, before):
    """Return the starts strictly between after and before, without those on an exception's date."""
    start = datetime.fromisoformat(event["start"])
    last_date = event.get("lastDate")
    until = last_date and datetime.combine(date.fromisoformat(last_date), time.max)
    rule = rrule.rrule(dtstart=start, until=until, **build_rule_options(event, start))
    skipped_dates = {exception["date"] for exception in event.get("exceptions", [])}
    starts = rule.between(datetime.fromisoformat(after), datetime.fromisoformat(before))
    return [start for start in starts if start.date().isoformat() not in skipped_dates]


if __name__ == "__main__":
    results = [list_starts(**case) for case in json.load(sys.stdin)]
    json.dump(results, sys.stdout, default=datetime.isoformat)
