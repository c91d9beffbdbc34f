"""Development entry points: stand-ins, demo data and test logins. app/ never imports them."""
