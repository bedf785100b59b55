body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.5rem 1.25rem 4rem;
  background: #0a0e14;
  color: #f2f5f8;
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
}
h1,
h2 {
  line-height: 1.2;
}
h2 {
  margin-top: 2.25rem;
  font-size: 1.25rem;
}
li {
  margin-block: 0.5rem;
}
a {
  color: #5edcc3;
}
