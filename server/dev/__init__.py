"""The development entry, its fakes and its logins. Production never imports this."""
