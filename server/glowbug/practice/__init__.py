"""A learner's work on scenarios: bug reports, retests, hints, test cases and the portfolio."""
