<!doctype html>
<title>Salpa</title>
<script>
  parent.postMessage('payment-return', location.origin);
</script>
