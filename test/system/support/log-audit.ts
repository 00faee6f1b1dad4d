const SECRET_FIELD_PATTERN =
  /"(?:token|pin|inviteCode|pairingCode|claimCode)":"([^"]+)"|\/key#([\w-]+)/g;
// A sign-in code or an invite code.
const MAIL_SECRET_PATTERN = /\b(?:\d{6}|[0-9A-Z]{4,}(?:-[0-9A-Z]{4,})+)\b/g;

/** Searches the output of processes for tokens, PINs and codes. */
export class LogAudit {
  private readonly processes: { output: string }[] = [];
  private readonly secrets = new Set<string>();

  addProcess<Process extends { output: string }>(child: Process): Process {
    this.processes.push(child);
    return child;
  }

  addSecrets(...secrets: string[]): void {
    // The API removes the separators from a code.
    for (const secret of secrets) this.secrets.add(secret).add(secret.replaceAll('-', ''));
  }

  addMailSecrets(mailText: string): void {
    this.addSecrets(...(mailText.match(MAIL_SECRET_PATTERN) ?? []));
  }

  /** `responseText` is the JSON body of a successful response. */
  addResponseSecrets(responseText: string): void {
    for (const [, fieldValue, keyToken] of responseText.matchAll(SECRET_FIELD_PATTERN)) {
      this.addSecrets(fieldValue ?? keyToken);
    }
  }

  findLoggedSecrets(): string[] {
    return this.findSecrets(this.processes.map((child) => child.output).join('\n'));
  }

  findSecrets(output: string): string[] {
    // A PIN's digits can occur by chance inside a timestamp or an id.
    return [...this.secrets].filter((secret) =>
      /^\d+$/.test(secret) ? new RegExp(`\\b${secret}\\b`).test(output) : output.includes(secret),
    );
  }
}
