"""The deletion of a user's personal data."""
