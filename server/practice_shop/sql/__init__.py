"""Runs learners' SQL on throwaway SQLite copies of the data set."""
