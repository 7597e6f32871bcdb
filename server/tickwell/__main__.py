from tickwell.cli import cli

cli(prog_name="python -m tickwell")
