pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.accounts",
    "tests.fixtures.smtp",
    "tests.fixtures.processes",
    "tests.fixtures.catalogue",
    "tests.fixtures.payments",
]
