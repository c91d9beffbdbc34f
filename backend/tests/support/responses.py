def get_error(response):
    """Return (status, code), for a comparison such as == (404, "not_found")."""
    return response.status_code, response.json().get("code")
