<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{{ texts.title }}</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <main>
      <header class="row">
        <h1>{{ texts.title }}</h1>
        <span class="badge">{{ texts.environment }}</span>
      </header>
      {% if status != "open" %}
      <p class="status {{ status }}" role="status">{{ texts[status] }}</p>
      {% endif %}
      {% if creation %}
      <section class="panel">
        <p class="caption">{{ texts.amount_due if status == "open" else texts.amount }}</p>
        <p class="amount" data-testid="card-amount">{{ format_money(creation.amount_cents, language) }}</p>
        <hr />
        <p class="description">{{ creation.description }}</p>
        <p class="caption row">{{ texts.booking }} <strong>{{ creation.booking_code }}</strong></p>
        <p class="caption row">{{ texts.total }} <strong>{{ format_money(creation.booking_total_cents, language) }}</strong></p>
      </section>
      {% endif %}
      {% if status == "open" %}
      <section class="card" aria-label="{{ texts.card }}">
        <span class="chip"></span>
        <p class="card-number">•••• •••• •••• 4242</p>
        <p class="row"><span>{{ texts.card }}</span><span>{{ texts.expiry }} 12/39</span></p>
      </section>
      <p class="caption note">{{ texts.note }}</p>
      <form method="post" class="actions">
        <button class="button primary" name="outcome" value="succeeded" data-testid="card-approve">{{ texts.approve }}</button>
        <button class="button destructive" name="outcome" value="declined" data-testid="card-decline">{{ texts.decline }}</button>
        <a class="button" href="{{ creation.return_url }}" data-testid="card-return">{{ texts.return }}</a>
      </form>
      {% elif creation %}
      <div class="actions">
        <a class="button primary" href="{{ creation.return_url }}" data-testid="card-return">{{ texts.return }}</a>
      </div>
      {% else %}
      <p class="caption note">{{ texts.close_page }}</p>
      {% endif %}
    </main>
  </body>
</html>
