"""Runs the shell examples of docs/staff-guide.md against the production entry point."""

import asyncio
import os
import re
from asyncio.subprocess import PIPE, STDOUT
from pathlib import Path

from PIL import Image

from tests.entry_points.commands import run_command
from tests.fixtures.accounts import extract_code

GUIDE_TEXT = (Path(__file__).parents[3] / "docs" / "staff-guide.md").read_text(encoding="utf-8")
GUIDE_SCRIPT = "".join(re.findall(r"```sh\n(.*?)```", GUIDE_TEXT, re.DOTALL))


async def type_sign_in_codes(shell, smtp_server):
    while True:
        code = extract_code((await smtp_server.messages.get())["Subject"])
        shell.stdin.write(f"{code}\n".encode())


async def run_guide(api_url, working_directory, smtp_server):
    Image.new("RGB", (1200, 800), "teal").save(working_directory / "photo.jpg")
    Image.new("RGB", (100, 100), "white").save(working_directory / "voucher.pdf")
    shell = await asyncio.create_subprocess_exec(
        *("bash", "-eo", "pipefail", "-c", GUIDE_SCRIPT),
        cwd=working_directory,
        env={"PATH": os.environ["PATH"], "API": api_url, "TMOUT": "60"},
        stdin=PIPE,
        stdout=PIPE,
        stderr=STDOUT,
    )
    typing_task = asyncio.create_task(type_sign_in_codes(shell, smtp_server))
    output = await shell.stdout.read()
    typing_task.cancel()
    assert await shell.wait() == 0, output.decode()[-1000:]
    return output.decode()


async def test_examples_publish_a_departure_that_is_booked_by_transfer(
    empty_database_url, environment, start_server, smtp_server, tmp_path
):
    await run_command(empty_database_url, "migrate")
    await run_command(empty_database_url, "grant-staff", "anna@example.com")
    environment["DATABASE_URL"] = empty_database_url
    _, client = await start_server("salpa.main", "--workers", 1)

    output = await run_guide(str(client.base_url).rstrip("/"), tmp_path, smtp_server)

    assert '"action":"payment_succeeded","status":"confirmed","actorRole":"staff"' in output
