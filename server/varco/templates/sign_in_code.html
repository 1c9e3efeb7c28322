<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ heading }}</title>
  </head>
  <body style="margin: 0; background: #f2f2f5; color: #141418; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; text-align: left">
            <tr>
              <td style="padding: 32px 24px; background: #ffffff; border-radius: 16px">
                <p style="margin: 0 0 24px; color: #0e64d3; font-size: 20px; font-weight: 700">Varco</p>
                <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 32px">{{ heading }}</h1>
                <p style="margin: 0 0 24px; font-size: 17px; line-height: 26px">{{ instruction }}</p>
                <p style="margin: 0 0 24px; padding: 20px 0; background: #ebf5ff; border-radius: 12px; color: #0e64d3; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
                <p style="margin: 0 0 24px; font-size: 17px; line-height: 26px">{{ validity }}</p>
                <p style="margin: 0; padding-top: 24px; border-top: 1px solid #e3e4e8; color: #555562; font-size: 15px; line-height: 22px">{{ warning }}</p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 20px 24px 0; color: #555562; font-size: 14px; line-height: 20px">{{ signature }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
