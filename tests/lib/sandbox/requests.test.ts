import { execFileSync } from "node:child_process";

import { SANDBOX_ACCESS } from "@/dev/canned-server/routes/sandbox";
import { buildGrpcCall, buildHttpCall } from "@/lib/sandbox/calls";
import { buildCommand, COMMAND_NAMES } from "@/lib/sandbox/commands";
import { addHistoryEntry } from "@/lib/sandbox/history";
import type { SandboxRequest } from "@/lib/sandbox/request";
import { parseRequestText } from "@/lib/sandbox/request-text";
import { buildLessonRequest } from "@/lib/sandbox/runnable-blocks";
import { findSyntaxProblem } from "@/lib/sandbox/syntax";

const TARGET = { ...SANDBOX_ACCESS, apiUrl: "http://127.0.0.1" };
const GET_REQUEST = parseRequestText("rest", "GET /v1/me");

describe("HTTP calls", () => {
  it("adds the token and a JSON content type", () => {
    const request = parseRequestText("rest", 'POST /v1/orders?a=b%20c\nIf-Match: "1:2"\n\n{}');

    expect(buildHttpCall(request, TARGET)).toEqual({
      method: "POST",
      url: "http://127.0.0.1/sandbox/v1/orders?a=b+c",
      headers: [
        { name: "Authorization", value: "Bearer sandbox-token" },
        { name: "If-Match", value: '"1:2"' },
        { name: "Content-Type", value: "application/json" },
      ],
      body: "{}",
    });
  });

  it("keeps the text's own Authorization header alone", () => {
    const request = parseRequestText("rest", "GET /v1/me\nauthorization: Bearer wrong");

    expect(request.headers).toEqual([{ name: "authorization", value: "Bearer wrong" }]);
  });

  it.each([
    "v1/me",
    " /v1/me ",
    "https://api.moonbasket.example/v1/me",
    "http://127.0.0.1/sandbox/v1/me",
  ])("reads the path %j as /v1/me", (path) => {
    expect(buildHttpCall({ ...GET_REQUEST, path }, TARGET).url).toBe(
      "http://127.0.0.1/sandbox/v1/me",
    );
  });

  it.each(["/../v1/me", "/%2e%2e/v1/me", "\\..\\..\\v1", "http://127.0.0.1/v1/me", "//127.0.0.1/"])(
    "refuses the path %j, which is outside the sandbox",
    (path) => {
      expect(() => buildHttpCall({ ...GET_REQUEST, path }, TARGET)).toThrow("reason=address");
    },
  );

  it.each([
    ["My header", "1", "headerName"],
    ["X-Note", "a\nb", "headerValue"],
    ["Host", "127.0.0.1", "reservedHeader"],
  ])("refuses the header %j with the value %j", (name, value, reason) => {
    const request = { ...GET_REQUEST, headers: [{ name, value }] };

    expect(() => buildHttpCall(request, TARGET)).toThrow(`reason=${reason}`);
  });

  it("sends malformed GraphQL variables as typed", () => {
    const request = parseRequestText("graphql", '{ me { id } }\n# Variables\n{"id": }');

    expect(buildHttpCall(request, TARGET).body).toBe(
      '{"query": "{ me { id } }", "variables": {"id": }}',
    );
  });

  it("selects SOAP 1.2 from the envelope's namespace", () => {
    const request = parseRequestText(
      "soap",
      '<Envelope xmlns="http://www.w3.org/2003/05/soap-envelope"/>',
    );

    expect(request.headers.at(-1)).toEqual({ name: "Content-Type", value: "application/soap+xml" });
  });
});

describe("gRPC calls", () => {
  it("reads the deadline and each message", () => {
    const text = 'FillBasket\ndeadline: 200ms\n\n{"a": 1}\n\n{"a": 2}';

    expect(buildGrpcCall(parseRequestText("grpc", text, { sendsToken: false }), TARGET)).toEqual({
      method: "FillBasket",
      deadlineMs: 200,
      metadata: [],
      messages: ['{"a": 1}', '{"a": 2}'],
    });
  });

  it.each(["0", "1.5", "soon", "300001"])("refuses the deadline %j", (deadlineMs) => {
    const request = { ...parseRequestText("grpc", "GetProfile"), deadlineMs };

    expect(() => buildGrpcCall(request, TARGET)).toThrow("reason=deadline");
  });
});

describe("copied commands", () => {
  const TEXT = "@it's \"$HOME\" `echo a` $(echo b) \\ ; echo c\n'é'";

  /** Runs the command in a shell where the tool is a function that prints its arguments. */
  function getShellArguments(request: SandboxRequest): string[] {
    const stub = `${COMMAND_NAMES[request.protocol]}() { printf '%s\\0' "$@"; }`;
    const script = `${stub}\n${buildCommand(request, TARGET)}`;
    return execFileSync("sh", ["-c", script], { encoding: "utf8" }).split("\0");
  }

  it.each([
    ["rest", "POST /v1/orders"],
    ["soap", "<a/>"],
    ["grpc", "GetProduct"],
    ["websocket", "{}"],
  ] as const)("passes a %s body as one unchanged argument", (protocol, text) => {
    expect(getShellArguments({ ...parseRequestText(protocol, text), body: TEXT })).toContain(TEXT);
  });

  it("passes a header as one unchanged argument", () => {
    const headers = [{ name: "X-Note", value: "it's $(echo a)" }];

    expect(getShellArguments({ ...GET_REQUEST, headers })).toContain("X-Note: it's $(echo a)");
  });
});

describe("syntax errors", () => {
  it.each([
    ["json", '{\n  "a": 1\n  "b": 2\n}', 3, 3],
    ["json", '{"a": 1\n', 1, 7],
    ["json", '{"a": "text', 1, 11],
    ["json", "{“a”: 1}", 1, 2],
    ["messages", '{"a": 1}\n\n{"a": x}', 3, 7],
    ["graphql", "{\n  product(id: ) { id }\n}", 2, 15],
    ["xml", "<a>\n  <b></c>\n</a>", 2, 9],
  ] as const)("locates the error in the %s text %j", (syntax, text, line, column) => {
    expect(findSyntaxProblem(text, syntax)).toMatchObject({ line, column });
  });

  it("suggests a cause for a missing comma", () => {
    expect(findSyntaxProblem('{"a": 1 "b": 2}', "json")?.message).toMatch(/^Is a comma/);
  });

  it.each([
    ["json", " "],
    ["messages", "{}\n\n[1]\n"],
    ["graphql", "{ me { id } }"],
    ["xml", '<s:a xmlns:s="urn:s"/>'],
  ] as const)("accepts the %s text %j", (syntax, text) => {
    expect(findSyntaxProblem(text, syntax)).toBeUndefined();
  });
});

describe("lesson requests", () => {
  const RUN_FENCE = { language: "http", options: ["run"], code: "GET /v1/basket" };

  it("takes the scenario and the preceding requests from earlier marked blocks", () => {
    const lessonRequest = buildLessonRequest(RUN_FENCE, [
      { language: "http", options: ["setup", "scenario=rest-api"], code: "POST /v1/orders" },
      { language: "http", options: [], code: "HTTP/1.1 201 Created" },
    ]);

    expect(lessonRequest).toMatchObject({
      scenarioId: "rest-api",
      precedingRequests: [{ path: "/v1/orders" }],
    });
  });

  it("leaves the token out of a no-token block", () => {
    const fence = { ...RUN_FENCE, options: ["run", "no-token"] };

    expect(buildLessonRequest(fence, [])?.request.headers).toEqual([]);
  });
});

it("moves a repeated history entry to the front", () => {
  const createEntry = (value: string) => ({ value, time: "", wasSent: true });

  const history = addHistoryEntry(["a", "b"].map(createEntry), createEntry("b"));

  expect(history.map(({ value }) => value)).toEqual(["b", "a"]);
});
