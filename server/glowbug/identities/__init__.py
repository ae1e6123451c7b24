"""Sign-in with an identity token from Google or Apple."""
