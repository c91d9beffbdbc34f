def get_error(response):
    """Return (status, code), for a comparison such as == (404, "not_found")."""
    return response.status_code, response.json().get("code")


def get_limit_error(response):
    """Return (status, code, resource, limit) of a refusal by a row limit."""
    body = response.json()
    return (*get_error(response), body.get("resource"), body.get("limit"))
