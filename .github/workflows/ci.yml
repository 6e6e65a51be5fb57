name: CI

on:
    push:
        branches: [main]
    pull_request:

jobs:
    check:
        runs-on: ubuntu-latest
        container: node:22-bookworm
        steps:
            - uses: actions/checkout@v4
            - run: bash .ci/run
