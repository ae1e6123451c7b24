.certificate {
  box-sizing: border-box;
  padding: 0.6em;
  border-radius: 1.5em;
  background: linear-gradient(150deg, #1e1b4b, #3730a3 60%, #6d28d9);
  color: #ffffff;
  text-align: center;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.certificate > div {
  padding: 2.2em 1.2em 1.6em;
  border: 1px solid rgb(251 191 36 / 55%);
  border-radius: 1em;
}
.certificate p {
  margin: 0.5em 0;
  color: #c7d2fe;
}
.certificate .overline {
  margin-bottom: 2.4em;
  color: #fbbf24;
  font-size: 0.75em;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
.certificate .name,
.certificate .course {
  color: #ffffff;
  font-size: 1.35em;
  font-weight: 800;
  line-height: 1.25;
}
.certificate .name {
  margin: 0.25em 0;
  font-size: 2em;
}
.certificate dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.8em 2em;
  margin: 1.8em 0;
}
.certificate dt {
  color: #c7d2fe;
  font-size: 0.8em;
}
.certificate dd {
  margin: 0;
  font-weight: 700;
}
.certificate img {
  width: 7.5em;
  height: 7.5em;
  border-radius: 0.6em;
}
.certificate .code {
  margin-bottom: 0;
  color: #ffffff;
  font-family: ui-monospace, monospace;
  letter-spacing: 0.1em;
}
