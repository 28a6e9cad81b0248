<!doctype html>
<script>
  addEventListener('message', event => receiveMessage(event.data));
</script>
<iframe sandbox="allow-scripts" src="../../map/dist/page.html" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>
