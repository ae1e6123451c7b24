"""Settings with defaults for a developer's machine. Environment variables override them."""

from pydantic import SecretStr

from glowbug.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/glowbug_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    # The browser preview shows the practice shop in a frame.
    shop_frame_ancestors: str = "http://localhost:* http://127.0.0.1:*"
