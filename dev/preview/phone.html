<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<title>سهرة · Sahra</title>
		<link rel="icon" href="data:," />
		<style>
			body {
				display: grid;
				place-items: center;
				height: 100vh;
				margin: 0;
				background: #0d1b3e;
			}
			iframe {
				width: 390px;
				height: min(844px, 100vh - 40px);
				border: 8px solid #000;
				border-radius: 28px;
			}
		</style>
	</head>
	<body>
		<iframe title="Sahra at phone size" src="/"></iframe>
	</body>
</html>
