import asyncio
import sys
from typing import Annotated

import typer
from fastapi_users.exceptions import InvalidPasswordException, UserAlreadyExists
from pydantic import ValidationError

from fanari.admin.models import StaffLanguage, StaffRole
from fanari.admin.settings import find_backoffice_config
from fanari.admin.staff.manager import StaffManager, create_async_session, get_async_engine
from fanari.admin.staff.schemas import NewAccount

commands = typer.Typer()
staff_commands = typer.Typer(no_args_is_help=True, help="Manage back-office accounts.")
commands.add_typer(staff_commands, name="staff")


async def save_account(account: NewAccount) -> None:
    try:
        async with create_async_session() as session:
            await StaffManager(session).create(account)
    finally:
        await get_async_engine().dispose()


@staff_commands.command("create")
def create_staff_member(
    email: str,
    role: StaffRole = StaffRole.ADMINISTRATOR,
    language: Annotated[
        StaffLanguage, typer.Option(help="The language of the member's mail.")
    ] = StaffLanguage.ENGLISH,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
    if_missing: Annotated[
        bool, typer.Option("--if-missing", help="Change nothing and succeed if the account exists.")
    ] = False,
) -> None:
    """Create an account without an invitation, such as the first administrator."""
    if find_backoffice_config() is None:
        sys.exit("The back office is off: STAFF_TOKEN_SECRET is not set.")
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        account = NewAccount(
            email=email,
            password=password,
            is_superuser=role is StaffRole.ADMINISTRATOR,
            is_verified=True,
            language=language,
        )
        asyncio.run(save_account(account))
    except ValidationError as error:
        sys.exit("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except InvalidPasswordException as error:
        sys.exit(error.reason)
    except UserAlreadyExists:
        if not if_missing:
            sys.exit(f"An account with email={email} exists.")
    else:
        typer.echo(f"Created {role} {account.email}")
