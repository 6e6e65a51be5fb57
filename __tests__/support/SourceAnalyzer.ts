import path from 'node:path';
import ts from 'typescript';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';

/** Stands for a part of a string that is known only at run time, such as a document id. */
export const WILDCARD = '*';

const COMPILER_OPTIONS: ts.CompilerOptions = {
    strict: true,
    lib: ['lib.es2023.d.ts'],
    types: [],
    jsx: ts.JsxEmit.Preserve,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
};

/** Of all packages, only zod is loaded: it gives entity fields their literal types. */
function createProgram(filePaths: string[]): ts.Program {
    const host = ts.createCompilerHost(COMPILER_OPTIONS, true);
    host.resolveModuleNameLiterals = (literals, containingFile) =>
        literals.map(({text}) =>
            text.startsWith('.') || text === 'zod'
                ? ts.resolveModuleName(text, containingFile, COMPILER_OPTIONS, host)
                : {resolvedModule: undefined},
        );
    return ts.createProgram(filePaths, COMPILER_OPTIONS, host);
}

function listDescendants<T extends ts.Node>(root: ts.Node, matches: (node: ts.Node) => node is T): T[] {
    const nodes: T[] = [];
    root.forEachChild(function visit(node) {
        if (matches(node)) {
            nodes.push(node);
        }
        node.forEachChild(visit);
    });
    return nodes;
}

function listReturnedExpressions({body}: ts.FunctionDeclaration | ts.ArrowFunction): ts.Expression[] {
    return ts.isBlock(body!)
        ? listDescendants(body, ts.isReturnStatement)
              .filter(statement => ts.findAncestor(statement, ts.isFunctionLike) === body.parent)
              .flatMap(statement => statement.expression ?? [])
        : [body!];
}

/** Returns `name` for both `name()` and `receiver.name()`. */
export function getCalleeName({expression}: ts.CallExpression): string {
    return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

export function getReceiver({expression}: ts.CallExpression): ts.Expression | null {
    return ts.isPropertyAccessExpression(expression) ? expression.expression : null;
}

export function getLocation(node: ts.Node): string {
    const file = node.getSourceFile();
    const {line} = file.getLineAndCharacterOfPosition(node.getStart());
    return `${path.relative(PROJECT_DIRECTORY, file.fileName)}:${line + 1}`;
}

export function rejectExpression(node: ts.Node): never {
    throw new Error(`Cannot resolve expression=${node.getText()} at location=${getLocation(node)}`);
}

/** Traces values through the source files in `directories`, without running them. Test files are excluded. */
export class SourceAnalyzer {
    readonly calls: ts.CallExpression[];
    private readonly checker: ts.TypeChecker;

    constructor(directories: string[]) {
        const filePaths = directories
            .flatMap(directory => ts.sys.readDirectory(path.resolve(PROJECT_DIRECTORY, directory), ['.ts', '.tsx']))
            .filter(filePath => !filePath.includes('.test.'));
        const program = createProgram(filePaths);
        this.checker = program.getTypeChecker();
        this.calls = filePaths.flatMap(filePath =>
            listDescendants(program.getSourceFile(filePath)!, ts.isCallExpression),
        );
    }

    /** Returns the expressions from which `node` takes its value, one step back; none if they are unknown. */
    listOrigins(node: ts.Expression): ts.Expression[] {
        if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isCallExpression(node)) {
            return [node.expression];
        }
        if (ts.isConditionalExpression(node)) {
            return [node.whenTrue, node.whenFalse];
        }
        if (ts.isArrowFunction(node)) {
            return listReturnedExpressions(node);
        }
        const declaration = ts.isIdentifier(node) ? this.findDeclaration(node) : undefined;
        if (!declaration) {
            return [];
        }
        if (ts.isVariableDeclaration(declaration)) {
            const isConstant = declaration.parent.getFirstToken()?.kind === ts.SyntaxKind.ConstKeyword;
            return isConstant && declaration.initializer ? [declaration.initializer] : [];
        }
        if (ts.isFunctionDeclaration(declaration)) {
            return listReturnedExpressions(declaration);
        }
        return ts.isParameter(declaration) ? this.listArguments(declaration) : [];
    }

    /** Returns every value that the string `node` can have, with `WILDCARD` for each unknown part. */
    resolveStrings(node: ts.Expression): string[] {
        if (ts.isTemplateExpression(node)) {
            return node.templateSpans.reduce(
                (prefixes, {expression, literal}) =>
                    prefixes.flatMap(prefix =>
                        this.resolveStrings(expression).map(part => prefix + part + literal.text),
                    ),
                [node.head.text],
            );
        }
        const type = this.checker.getTypeAtLocation(node);
        const members = type.isUnion() ? type.types : [type];
        if (members.every(member => member.isStringLiteral())) {
            return members.map(member => member.value);
        }
        const origins = /id$/i.test(node.getText()) ? [] : this.listOrigins(node);
        return origins.length > 0 ? [...new Set(origins.flatMap(origin => this.resolveStrings(origin)))] : [WILDCARD];
    }

    private findDeclaration(identifier: ts.Identifier): ts.Declaration | undefined {
        const symbol = this.checker.getSymbolAtLocation(identifier);
        const isImported = symbol?.declarations?.some(ts.isImportSpecifier);
        return (symbol && isImported ? this.checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
    }

    private listArguments(parameter: ts.ParameterDeclaration): ts.Expression[] {
        const index = parameter.parent.parameters.indexOf(parameter);
        return this.calls
            .filter(
                ({expression}) => ts.isIdentifier(expression) && this.findDeclaration(expression) === parameter.parent,
            )
            .flatMap(call => call.arguments[index] ?? []);
    }
}
