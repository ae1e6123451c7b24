"""Building a release from a checked source tree."""
