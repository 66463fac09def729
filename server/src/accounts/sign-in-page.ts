/** `code` has passed `signInCodeSchema`, which allows no character that HTML would interpret. */
export function renderSignInPage(code: string): string {
  return `<!doctype html>
<html lang="th">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>ดินฟ้า · Dinfa</title>
    <style>
      body { margin: 0; padding: 48px 16px; background: #f4eee3; color: #1f3354; font: 16px/1.6 system-ui, sans-serif; }
      main { max-width: 400px; margin: auto; padding: 24px; border-radius: 24px; background: #fff; text-align: center; }
      a { display: block; margin: 24px 0; padding: 14px; border-radius: 28px; background: #0e6b93; color: #fff; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>ดินฟ้า · Dinfa</h1>
      <a href="dinfa://auth/link?code=${code}">เปิดแอปดินฟ้า · <span lang="en">Open Dinfa</span></a>
      <p>ถ้าแอปไม่เปิด ให้คัดลอกลิงก์จากอีเมลไปวางในหน้าเข้าสู่ระบบของแอป</p>
      <p lang="en">If the app does not open, copy the link from the mail and paste it into the app's sign-in screen.</p>
    </main>
  </body>
</html>`;
}
