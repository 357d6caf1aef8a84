"""Changes to agreements. The caller has loaded `agreement.tenancy` and holds its row lock."""
