import gc

pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.app",
    "tests.fixtures.accounts",
    "tests.fixtures.cli",
    "tests.fixtures.content",
    "tests.fixtures.live_server",
    "tests.fixtures.mail",
    "tests.fixtures.model_server",
    "tests.fixtures.sandbox",
    "tests.fixtures.shop",
]


def pytest_collection_finish():
    """Keep the garbage collector from scanning the imported modules and parameters again."""
    gc.freeze()
