"""Codes sent by email, and the password reset and address verification that use them."""
