"""One module per scenario. The IDs match those in content/scenarios/."""
