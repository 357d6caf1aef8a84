"""The invented people whom the sign-in screen offers in development."""

DEMO_ACCOUNTS = [
    {"role": "agentAdmin", "name": "Priya Nair", "email": "priya@northgate.test"},
    {"role": "agentStaff", "name": "Tom Whitfield", "email": "tom@northgate.test"},
    {"role": "landlord", "name": "Margaret Okafor", "email": "margaret@example.test"},
    {"role": "tenant", "name": "Łukasz Żak", "email": "lukasz@example.test"},
    {"role": "supplier", "name": "Dev Patel", "email": "dev@ridingsafety.test"},
]
