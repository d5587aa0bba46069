def seed_planning() -> None:
    """Add the demo rows of this feature."""
