def seed_onboarding() -> None:
    """Add the demo rows of this feature."""
