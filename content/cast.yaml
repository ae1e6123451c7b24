- id: support
  name: Priya
  role: Support
  icon: headset
- id: developer
  name: Tomas
  role: Developer on call
  icon: code-slash
- id: test-lead
  name: Maren
  role: Test lead
  icon: flashlight
- id: product-manager
  name: Dele
  role: Product manager
  icon: compass
- id: warehouse
  name: Rosa
  role: Warehouse
  icon: cube
