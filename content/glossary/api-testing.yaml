- id: api
  term: API
  definition: Application programming interface. The requests that a program accepts from other programs, and the answers it promises.
  lesson: api-requests
  clue: The menu that one program offers to others
- id: json
  term: JSON
  definition: A text format for data, made of names and values. Most web APIs use it for bodies.
  lesson: api-requests
  clue: A data format with curly braces and quoted names
- id: endpoint
  term: endpoint
  definition: One operation of an API, usually named by its method and path, such as POST /v1/orders.
  lesson: api-requests
  clue: A method and a path that an API answers
- id: payload
  term: payload
  definition: A common name for the data sent in the body of a request or response.
  lesson: api-requests
  clue: The cargo of a request
- id: string
  term: string
  definition: A value that is text. JSON writes it in double quotes, even when it holds only digits.
  lesson: api-requests
  clue: A text value in double quotes
- id: integer
  term: integer
  definition: A whole number, such as 3, 0 or -2.
  lesson: api-requests
  clue: A number with no fraction
- id: boolean
  term: boolean
  definition: A value that is either true or false.
  lesson: api-requests
  clue: Either true or false
- id: array
  term: array
  definition: A list of values in order. JSON writes it in square brackets.
  lesson: api-requests
  clue: A list in square brackets
- id: method
  term: method
  definition: The first word of an HTTP request, such as GET or DELETE. It says what to do with the resource.
  lesson: api-methods
  clue: GET or POST, for example
- id: rest
  term: REST
  definition: A style of API in which each thing has its own address, and a few standard methods act on all of them.
  lesson: api-methods
  clue: An API style that sounds like a break
- id: resource
  term: resource
  definition: A thing that an API gives an address to, such as one order or the list of all products.
  lesson: api-methods
  clue: A thing with its own address in an API
- id: crud
  term: CRUD
  definition: Create, read, update and delete, the four basic things that can be done with stored data.
  lesson: api-methods
  clue: Four letters for four things to do with data
- id: idempotent
  term: idempotent
  definition: Said of a request that has the same effect on the data whether it is sent once or several times.
  lesson: api-methods
- id: validation
  term: validation
  definition: Checking incoming data against the rules, and refusing data that breaks them.
  lesson: api-methods
- id: authentication
  term: authentication
  definition: Proving who you are, such as with a password or a token.
  lesson: api-auth
- id: authorization
  term: authorization
  definition: Deciding what a known user may see or do.
  lesson: api-auth
- id: token
  term: token
  definition: A secret text that a client sends with each request to show who is calling.
  lesson: api-auth
  clue: A secret text that stands for a signed-in user
- id: bearer
  term: bearer
  definition: The kind of token that works for whoever carries it, with no other proof.
  lesson: api-auth
  clue: The word before the token in the header
- id: role
  term: role
  definition: A named set of things that a user may do, such as customer or manager.
  lesson: api-auth
  clue: Customer, support or manager
- id: https
  term: HTTPS
  definition: HTTP over an encrypted connection, so that others on the network cannot read or change the messages.
  lesson: api-auth
  clue: The web's rules, with encryption
- id: injection
  term: injection
  definition: A defect in which a program treats someone's text as commands.
  lesson: api-auth
  clue: When typed text runs as a command
- id: openapi
  term: OpenAPI
  definition: A standard format for describing an HTTP API's endpoints, fields and responses, which tools turn into documentation.
  lesson: api-docs
  clue: The format behind Swagger pages
- id: contract
  term: contract
  definition: An API's written promise of what may be sent and what will come back.
  lesson: api-docs
  clue: An API's written promise
- id: collection
  term: collection
  definition: In an API client, a set of saved requests that can be run in order.
  lesson: api-docs
- id: variable
  term: variable
  definition: A name that stands for a value, so that the value can change without editing everything that uses it.
  lesson: api-docs
  clue: A name that stands for a value
- id: assertion
  term: assertion
  definition: An expected result that a tool checks automatically.
  lesson: api-docs
  clue: A check that turns a test red or green
- id: mock
  term: mock
  definition: A stand-in for a real server or part, which gives prepared answers.
  lesson: api-docs
  clue: A pretend server
