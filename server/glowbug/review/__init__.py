"""Flashcard schedules and the results of review questions."""
