"""Runs the operator commands."""

import asyncio

from typer.testing import CliRunner

from salpa import cli


async def run_command(database_url, *arguments):
    environment = {"DATABASE_URL": database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=environment)
