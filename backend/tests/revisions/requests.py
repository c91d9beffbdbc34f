async def fetch_revisions(client):
    return (await client.get("/group/revisions")).raise_for_status().json()["revisions"]


def list_changed_names(previous_values, values):
    names = previous_values.keys() | values.keys()
    return {name for name in names if previous_values.get(name) != values.get(name)}
