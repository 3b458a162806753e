appId: app.fernday.planner
icon: ../assets/mark.png
directories:
    output: dist/packages
files:
    - dist/app
extraResources:
    - from: ../dist/web
      to: web
protocols:
    - name: Fernday
      schemes: [fernday]
electronFuses:
    runAsNode: false
    enableNodeOptionsEnvironmentVariable: false
    enableNodeCliInspectArguments: false
    onlyLoadAppFromAsar: true
mac:
    category: public.app-category.productivity
    target:
        - target: dmg
          arch: [universal]
win:
    target: nsis
linux:
    category: Office
    target: AppImage
