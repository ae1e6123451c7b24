"""Moonbasket, the fictional shop that learners test."""
