import {execFile} from 'node:child_process';

/** Starts one of the server's commands in a process of its own. */
export function startCommand(name, args, settings) {
  let child;
  const ended = new Promise(resolve => {
    child = execFile(
      process.execPath,
      ['--import', 'tsx', `server/commands/${name}.ts`, ...args],
      {env: {...process.env, ...settings}},
      (_, stdout, stderr) => resolve({code: child.exitCode, stdout, stderr}),
    );
  });
  return {child, ended};
}
