<!doctype html>
<title>Tableleaf preview</title>
