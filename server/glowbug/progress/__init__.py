"""Attempts, lesson progress and scores."""
