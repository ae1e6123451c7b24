"""The schedule of term pools. Devices generate the puzzles from a pool and a date."""

from datetime import UTC, date, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.release.documents import GLOSSARY_ID
from glowbug.content.schemas.catalog import Catalog
from glowbug.content.schemas.documents import Glossary
from glowbug.content.service import read_catalog, read_document
from glowbug.games.models import StoredGamePool
from glowbug.games.schemas import GamePool, GameTerm

# The first pool replaces none, so it applies at once in every time zone.
FIRST_POOL_DATE = date(2000, 1, 1)
# The time that devices have to download a pool before it takes effect.
POOL_LEAD_TIME = timedelta(days=7)
MIN_TERM_COUNT = 20


async def schedule_pool(session: AsyncSession) -> None:
    """Schedule the current release's terms, unless they are unchanged or too few for a puzzle."""
    terms = [term.model_dump() for term in await _read_current_terms(session)]
    latest_pool = await session.scalar(
        select(StoredGamePool).order_by(StoredGamePool.effective_on.desc()).limit(1)
    )
    if len(terms) < MIN_TERM_COUNT or (latest_pool and latest_pool.terms == terms):
        return
    effective_on = datetime.now(UTC).date() + POOL_LEAD_TIME if latest_pool else FIRST_POOL_DATE
    await session.merge(StoredGamePool(effective_on=effective_on, terms=terms))


async def list_pools(session: AsyncSession) -> list[GamePool]:
    """Return the pools that are in effect in some time zone, and the scheduled ones."""
    earliest_local_date = datetime.now(UTC).date() - timedelta(days=1)
    earliest_effective_on = (
        select(func.max(StoredGamePool.effective_on))
        .where(StoredGamePool.effective_on <= earliest_local_date)
        .scalar_subquery()
    )
    pools = await session.scalars(
        select(StoredGamePool)
        .where(StoredGamePool.effective_on >= earliest_effective_on)
        .order_by(StoredGamePool.effective_on)
    )
    return [GamePool.model_validate(pool, from_attributes=True) for pool in pools]


def _select_terms(catalog: Catalog, glossary: Glossary) -> list[GameTerm]:
    """Return the first course's terms that have a clue: one per word, in alphabetical order."""
    lesson_ids = {
        lesson.id
        for course in catalog.courses[:1]
        for module in course.modules
        for lesson in module.lessons
    }
    terms_by_word = {
        term.term.upper(): GameTerm.model_validate(term, from_attributes=True)
        for term in glossary.terms
        if term.clue and term.lesson in lesson_ids
    }
    return [terms_by_word[word] for word in sorted(terms_by_word)]


async def _read_current_terms(session: AsyncSession) -> list[GameTerm]:
    _, catalog_json = await read_catalog(session)
    glossary = await read_document(session, "glossary", GLOSSARY_ID)
    return _select_terms(
        Catalog.model_validate_json(catalog_json), Glossary.model_validate_json(glossary.body)
    )
