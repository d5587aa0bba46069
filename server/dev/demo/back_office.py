def seed_back_office() -> None:
    """Add the demo rows of this feature."""
