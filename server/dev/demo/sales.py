def seed_sales() -> None:
    """Add the demo rows of this feature."""
