from datetime import timedelta

from fastapi import Depends

from glowbug.core.dependencies import AppSettings
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit

RATE_LIMIT_WINDOW = timedelta(minutes=15)


async def enforce_lookup_limit(settings: AppSettings, rate_limiter: ClientRateLimiter) -> None:
    max_requests = settings.certificate_lookup_limit_per_address
    await rate_limiter.enforce(RateLimit("certificate look-up", max_requests, RATE_LIMIT_WINDOW))


LookupLimit = Depends(enforce_lookup_limit)
