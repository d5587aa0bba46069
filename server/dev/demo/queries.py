def seed_queries() -> None:
    """Add the demo rows of this feature."""
