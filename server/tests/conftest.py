pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.accounts",
    "tests.fixtures.catalogue",
    "tests.fixtures.payments",
]
