from sqlalchemy import select

from glowbug.core.database import Database


async def test_closed_connection_is_replaced_at_checkout(settings):
    database = Database(settings)
    async with database.connect_autocommit() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
    driver_connection.terminate()

    async with database.begin_session() as session:
        value = await session.scalar(select(1))
    await database.close()

    assert value == 1
