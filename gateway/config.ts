import { isUtf8 } from 'node:buffer';
import { readFileSync, realpathSync } from 'node:fs';
import { hostname } from 'node:os';
import { z } from 'zod';
import { projectSettings } from '@api/connect';
import { MACHINES_PER_GATEWAY } from '@core/dispatch/calls';
import { sameName } from '@core/dispatch/rules';
import { hashOf } from './hash';

const text = z.string().trim().min(1);
const code = text.max(100);
// JSON reads the single backslashes of "C:\nc\torch" as a line feed and a tab.
const localPath = text.regex(/^\P{Cc}*$/u, 'Write each \\ in a path as \\\\');

const folderSettings = z.strictObject({ code, link: z.literal('folder'), path: localPath });

const ftpSettings = z.strictObject({
  code,
  link: z.literal('ftp'),
  host: text.regex(/^[^/\s]+$/, 'Give only the host name or address, without ftp:// or a path'),
  port: z.number().int().min(1).max(65_535).optional(),
  user: text.optional(),
  password: z.string().optional(),
  path: text.optional(),
});

const ftpsSettings = ftpSettings.extend({
  link: z.literal('ftps'),
  implicit: z.boolean().optional(),
  certificate: localPath.optional(),
});

const machineSettings = z.discriminatedUnion('link', [folderSettings, ftpSettings, ftpsSettings]);

const gatewayConfig = z.strictObject({
  project: projectSettings.strict(),
  login: z.strictObject({ email: z.email(), password: z.string().min(1) }),
  machines: z
    .array(machineSettings)
    .min(1)
    .max(MACHINES_PER_GATEWAY)
    .superRefine((machines, context) => {
      machines.forEach((machine, at) => {
        if (machines.findIndex(other => sameName(other.code, machine.code)) === at) return;
        const message = `${machine.code} is listed twice`;
        context.addIssue({ code: 'custom', path: [at, 'code'], message });
      });
    }),
});

export type FtpSettings = z.infer<typeof ftpSettings | typeof ftpsSettings>;
export type MachineSettings = z.infer<typeof machineSettings>;
export type GatewayConfig = z.infer<typeof gatewayConfig>;

export function readConfig(file: string): GatewayConfig {
  const parsed = gatewayConfig.safeParse(readJson(file));
  if (!parsed.success) throw new Error(`${file} has mistakes:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** Accepts a byte order mark, and the UTF-16 that Windows PowerShell writes by default. */
function readText(file: string): string {
  const bytes = readFileSync(file);
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (!isUtf8(bytes)) throw new Error(`${file} is not UTF-8. Save it with that encoding.`);
  return new TextDecoder().decode(bytes);
}

function readJson(file: string): unknown {
  const json = readText(file);
  try {
    return JSON.parse(json);
  } catch (error) {
    // The parser's own message quotes the file, which holds passwords.
    const position = /position (\d+)/.exec(String(error))?.[1];
    const line = position ? ` at line ${json.slice(0, Number(position)).split('\n').length}` : '';
    throw new Error(
      `${file} is not valid JSON${line}. Check its commas and quotes, and write each \\ as \\\\.`,
    );
  }
}

/** Derived and not stored, so that a folder copied to a second PC makes a second gateway. */
export const instanceIdOf = (configFile: string) =>
  hashOf(`${hostname()} ${realpathSync(configFile)}`);
