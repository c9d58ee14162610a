import {STATUS_OF_ERROR} from '../../domain/contract/errors';
import {defineSchema, describeSchema, NAMED_TYPES} from './describeSchema';
import {
  OPEN_ROUTES,
  PERSONAL_ROUTES,
  successStatus,
  type Route,
} from './routes';

type ErrorStatus = (typeof STATUS_OF_ERROR)[keyof typeof STATUS_OF_ERROR];

const MEANINGS: Record<ErrorStatus, string> = {
  400: 'malformed or out of range',
  401: 'no token, or a bad one',
  404: "absent, or someone else's",
  409: 'in conflict with another record',
  413: 'too large',
  422: 'against a rule',
  429: 'too fast; `Retry-After` gives the seconds to wait',
  500: 'a fault in the server',
  503: 'PostgreSQL or a sign-in provider is away; try again',
};

const INTRODUCTION = `# API

Generated from the schemas in \`domain/contract\` by \`npm run docs:api\`. [operations.md](operations.md) has the limits on size and rate.

Requests and replies are JSON in UTF-8. An \`instant\` is ISO 8601 with an offset, such as \`2027-03-01T09:00:00+08:00\` (the seconds are optional), and comes back in UTC. A \`date\` is \`YYYY-MM-DD\`. A field marked \`?\`, or shown with a default, may be left out; an empty query value counts as left out. \`(1..20)\` bounds a number, a list's length or a string's characters.`;

const codeList = (codes: string[]) =>
  codes.map(code => `\`${code}\``).join(', ');

const block = (lines: string[]) => ['```text', ...lines, '```'].join('\n');

const errorList = Object.entries(MEANINGS).map(([status, meaning]) => {
  const codes = Object.entries(STATUS_OF_ERROR)
    .filter(([, statusOfCode]) => statusOfCode === Number(status))
    .map(([code]) => code);
  return `- **${status}**, ${meaning}: ${codeList(codes)}`;
});

const routeSections = (routes: Record<string, Route>) =>
  Object.entries(routes).flatMap(([name, route]) => {
    const {about, query, body, reply, errors} = route;
    return [
      `### ${name}`,
      errors ? `${about} Errors: ${codeList(errors)}.` : about,
      block([
        ...(query ? [`query ${describeSchema(query)}`] : []),
        ...(body ? [`body ${describeSchema(body)}`] : []),
        `→ ${successStatus(route)} ${reply ? describeSchema(reply) : ''}`.trim(),
      ]),
    ];
  });

export const writeReference = () =>
  [
    INTRODUCTION,
    '## Errors',
    'An error is `{"error": {"code", "message"}}`. Programs go by `code`; `message` is English, for developers.',
    errorList.join('\n'),
    '## Routes for everyone',
    ...routeSections(OPEN_ROUTES),
    '## Routes for an account',
    'These need `Authorization: Bearer TOKEN`, with the token from `POST /auth/session`.',
    ...routeSections(PERSONAL_ROUTES),
    '## Types',
    block([
      Object.entries(NAMED_TYPES)
        .map(([name, schema]) => `${name} = ${defineSchema(schema)}`)
        .join('\n\n'),
    ]),
  ].join('\n\n') + '\n';
