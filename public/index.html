<!DOCTYPE html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="dark" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				display: flex;
				flex: 1;
				height: 100%;
				overflow: hidden;
				background: #020617;
			}
			/* As on a phone, where nothing shrinks unless it asks to. */
			svg {
				flex-shrink: 0;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
