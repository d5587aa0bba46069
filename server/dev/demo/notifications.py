def seed_notifications() -> None:
    """Add the demo rows of this feature."""
