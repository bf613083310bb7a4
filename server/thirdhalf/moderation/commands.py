import typer

moderation_cli = typer.Typer()
