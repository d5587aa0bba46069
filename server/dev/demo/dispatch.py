def seed_dispatch() -> None:
    """Add the demo rows of this feature."""
