@import './fonts.css';
:root {
  color-scheme: light dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 40px;
  margin: 0;
  padding: 20px;
  background: light-dark(#f7f9fb, #161b22);
  font:
    14px/1.5 Poppins-Regular,
    sans-serif;
}
aside {
  width: 270px;
}
h1,
h2,
b,
button {
  font-family: Poppins-SemiBold, sans-serif;
  font-weight: normal;
}
h2 {
  margin: 24px 0 0;
  font-size: 17px;
}
p {
  margin: 8px 0;
}
button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 22px;
  background: #0f6db6;
  color: #fff;
  font-size: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.65;
}
#problem {
  color: light-dark(#c8141e, #ff8f95);
}
ol {
  max-height: 280px;
  margin: 8px 0;
  padding: 0;
  overflow: auto;
  list-style: none;
  overflow-wrap: anywhere;
}
ol:empty::before {
  content: 'None yet. What the server would send through Apple shows here.';
}
li {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: light-dark(#e9eef3, #28303d);
  white-space: pre-line;
}
li::first-line {
  font-family: Poppins-SemiBold, sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
}
figure {
  margin: 0;
  text-align: center;
}
iframe {
  display: block;
  width: 375px;
  height: clamp(568px, 100vh - 90px, 812px);
  margin-bottom: 6px;
  border: 9px solid #000;
  border-radius: 36px;
}
